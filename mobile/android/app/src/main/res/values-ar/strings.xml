<resources>
    <string name="app_name">تشغيل المياه</string>
</resources>

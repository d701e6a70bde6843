<resources>
    <string name="app_name">WaterOps</string>
</resources>

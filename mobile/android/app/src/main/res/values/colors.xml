<resources>
    <color name="brand">#0E5A6B</color>
</resources>

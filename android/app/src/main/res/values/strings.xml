<resources>
    <string name="app_name">Wearworth</string>
</resources>

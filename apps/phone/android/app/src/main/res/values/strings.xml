<resources>
    <string name="app_name">Caravan Load</string>
</resources>

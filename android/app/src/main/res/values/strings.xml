<resources>
    <string name="app_name">Frimas</string>
</resources>

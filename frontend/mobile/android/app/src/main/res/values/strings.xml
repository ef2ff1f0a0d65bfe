<resources>
    <string name="app_name">Badlo</string>
</resources>

<resources>
    <string name="app_name">बदलो</string>
</resources>

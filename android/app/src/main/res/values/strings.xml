<resources>
    <string name="app_name">Watchpost</string>
</resources>

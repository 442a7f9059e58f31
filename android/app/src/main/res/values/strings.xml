<resources>
    <string name="app_name">Watchpost</string>
    <string name="channel_siren">Panic alerts and emergencies</string>
    <string name="channel_discreet">Discreet alerts</string>
    <string name="channel_general">Updates</string>
    <string name="channel_connection">Connection</string>
</resources>

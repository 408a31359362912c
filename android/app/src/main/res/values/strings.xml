<resources>
    <string name="app_name">Saidso</string>
    <string name="channel_ringing">Incoming calls</string>
    <string name="channel_call">Ongoing call</string>
    <string name="channel_standby">Ready for calls</string>
    <string name="standby_ready">Ready for forwarded calls</string>
    <string name="standby_connecting">Connecting…</string>
</resources>

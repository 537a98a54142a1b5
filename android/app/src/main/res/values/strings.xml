<resources>
    <string name="app_name">Inrush</string>
    <string name="push_channel_name">Connection status</string>
    <string name="push_notification_title">Watching for new jobs</string>
    <string name="push_battery_hint">Battery optimization can delay job alerts.</string>
    <string name="push_battery_action">Battery settings</string>
</resources>

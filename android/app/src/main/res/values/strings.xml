<resources>
    <string name="app_name">Inrush</string>
</resources>

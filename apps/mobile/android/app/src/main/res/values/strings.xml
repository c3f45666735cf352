<resources>
    <string name="app_name">Taktline</string>
</resources>

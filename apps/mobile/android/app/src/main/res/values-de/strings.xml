<resources>
    <string name="widget_name">Tickets</string>
    <string name="widget_description">Gültige Tickets oder die beliebtesten zum Kaufen.</string>
</resources>

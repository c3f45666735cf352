<resources>
    <string name="app_name" translatable="false">Taktline</string>
    <string name="widget_name">Tickets</string>
    <string name="widget_description">Your valid tickets, or the most popular ones to buy.</string>
</resources>

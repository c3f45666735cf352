<resources>
    <color name="brand">#1344FF</color>
    <color name="accent">#1344FF</color>
    <color name="window_background">#F1F3F5</color>
</resources>

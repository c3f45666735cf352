<resources>
    <color name="accent">#93ABFF</color>
    <color name="window_background">#0E1014</color>
</resources>

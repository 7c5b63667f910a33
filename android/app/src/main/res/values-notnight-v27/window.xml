<resources>
    <!-- Before Android 8.1 a theme cannot darken the navigation bar's icons, so the bar stays dark. -->
    <color name="window_background">#f3f5f8</color>
    <bool name="is_window_light">true</bool>
</resources>

<resources>
    <color name="background">#1a1a1a</color>
    <color name="window_background">@color/background</color>
    <color name="accent">#1d56c4</color>
    <color name="icon_foreground">#81b0ff</color>
    <color name="icon_background">#10203d</color>
</resources>

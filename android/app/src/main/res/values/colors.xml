<resources>
    <color name="background">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
    <color name="icon_background">#10203d</color>
</resources>

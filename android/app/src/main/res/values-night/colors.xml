<resources>
    <color name="accent">#81b0ff</color>
</resources>

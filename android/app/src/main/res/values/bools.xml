<resources>
    <bool name="is_window_light">false</bool>
</resources>

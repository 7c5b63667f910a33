<resources>
    <string name="app_name">Curlew</string>
</resources>

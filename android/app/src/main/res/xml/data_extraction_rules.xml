<!-- From Android 12, allowBackup="false" does not stop a transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
        <exclude domain="external" />
    </device-transfer>
</data-extraction-rules>

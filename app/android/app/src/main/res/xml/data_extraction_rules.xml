<!-- allowBackup="false" stops cloud backups. From Android 12 it no longer stops a transfer to a
     new phone: that carries unsent work over, but not the tokens of react-native-keychain. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>

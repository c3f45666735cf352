<data-extraction-rules>
    <!-- A device transfer ignores allowBackup. It would copy the keychain's ciphertext without the Keystore keys. -->
    <device-transfer>
        <exclude domain="file" path="datastore/" />
    </device-transfer>
</data-extraction-rules>

<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- An office's own certificate authority, installed in the phone's settings. -->
            <certificates src="user" />
            <!-- Let's Encrypt's roots. Android has X1 from 7.1.1, and X2 from 14. -->
            <certificates src="@raw/isrg_root_x1" />
            <certificates src="@raw/isrg_root_x2" />
        </trust-anchors>
    </base-config>
</network-security-config>

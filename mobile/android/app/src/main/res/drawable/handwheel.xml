<?xml version="1.0" encoding="utf-8"?>
<!-- The wheel stays inside the middle 66 of 108, which every launcher's mask leaves whole. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="13" android:translateY="13">
        <path
            android:pathData="M2.5,12 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.4" />
        <path
            android:pathData="M12,12 V3 M12,12 l8.56,-2.78 M12,12 l5.29,7.28 M12,12 l-5.29,7.28 M12,12 L3.44,9.22"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="1.8" />
        <path
            android:pathData="M9,12 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0 z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>

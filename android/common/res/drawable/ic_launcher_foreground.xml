<!-- Generated from src/assets/icon/icon.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#00000000"
            android:pathData="M0 15L48 38.6M60 38.6L108 15"
            android:strokeColor="#3ad04b"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#00000000"
            android:pathData="M54 35A6.5 6.5 0 0 0 54 48A6.5 6.5 0 0 0 54 35ZM54 48V57"
            android:strokeColor="#ffffff"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#3ad04b"
            android:pathData="M44.5 59H63.5L68 76H40Z"
            android:strokeColor="#3ad04b"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>

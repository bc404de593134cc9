<!-- Generated from src/assets/icon/icon.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group
        android:translateX="-24"
        android:translateY="-24">
        <path
            android:fillColor="#00000000"
            android:pathData="M0 15L48 38.6M60 38.6L108 15"
            android:strokeColor="#ffffff"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#00000000"
            android:pathData="M54 35A6.5 6.5 0 0 0 54 48A6.5 6.5 0 0 0 54 35ZM54 48V57"
            android:strokeColor="#ffffff"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M44.5 59H63.5L68 76H40Z"
            android:strokeColor="#ffffff"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>

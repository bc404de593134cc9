<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only a debug build uses the network, to load JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>

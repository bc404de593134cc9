<resources>
    <style name="WearTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- A sleeve or glove must not close the app, which would stop alarm vibration. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>

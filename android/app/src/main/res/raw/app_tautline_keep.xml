<!-- JavaScript refers to these by name, so the resource shrinker would take them for unused.
     The file is not named keep.xml, because Metro generates a file with that name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />

<resources>
    <color name="ic_launcher_background">#000000</color>
</resources>

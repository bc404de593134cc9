<resources>
    <color name="background">#ffffff</color>
    <color name="accent">#07700c</color>
</resources>

<resources>
    <color name="accent">#FFC53D</color>
    <color name="window_background">#0D111B</color>
</resources>

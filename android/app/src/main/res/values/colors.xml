<resources>
    <color name="accent">#855A00</color>
    <color name="window_background">#F6F5F1</color>
    <color name="ic_launcher_background">#070A12</color>
    <color name="bootsplash_background">#070a12</color>
</resources>

<resources>
    <color name="accent">#4662de</color>
    <color name="bootsplash_background">#14152a</color>
</resources>

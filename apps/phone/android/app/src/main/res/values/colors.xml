<resources>
    <color name="indigo">#4F46E5</color>
</resources>

<resources>
    <color name="brand_navy">#002682</color>
    <color name="brand_green">#86DF20</color>
</resources>

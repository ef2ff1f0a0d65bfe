<!-- BrandMark inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M8 28A24.3 24.3 0 0 1 52 18M53 8V19H42M56 36A24.3 24.3 0 0 1 12 46M11 56V45H22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="@color/brand_green"
            android:pathData="M35 17L22 35H30.5L29 47L42 29H33.5Z" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="50" android:viewportHeight="50">
    <group android:translateX="-29" android:translateY="-29">
        <path android:pathData="M42.5,42 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M37,57 L50,71 L72,42" android:strokeColor="#FFFFFF" android:strokeWidth="8.5"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>

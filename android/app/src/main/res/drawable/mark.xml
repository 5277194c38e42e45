<!--
    The mark of src/Components/MarkShape.tsx, with the margin that an adaptive icon and Android 12's
    splash both need. The tick is a hole, so that it survives in a one-colour icon.
-->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M15,11h18a3,3 0 0 1 3,3v24l-4,-3 -4,3 -4,-3 -4,3 -4,-3 -4,3V14a3,3 0 0 1 3,-3z M16.87,24.13L21.37,28.63A1.6,1.6 0 0 0 23.7,28.56L31.2,20.06A1.6,1.6 0 0 0 28.8,17.94L22.43,25.16L19.13,21.87A1.6,1.6 0 0 0 16.87,24.13z" />
    </group>
</vector>

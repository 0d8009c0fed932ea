<!-- The child is cut out of the shield, since the status bar draws only an icon's outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#62C268"
        android:fillType="evenOdd"
        android:pathData="M32 4 8 13v18c0 14 9 24 24 29 15-5 24-15 24-29V13zM25 25a7 7 0 0 1 14 0a7 7 0 0 1 -14 0zM19 44a13 11 0 0 1 26 0z" />
</vector>

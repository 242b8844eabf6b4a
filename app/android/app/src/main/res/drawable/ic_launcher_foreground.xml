<!-- The drawing of app/public/icon.svg: a wheelchair user and a tick. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M46.5,26a5,5 0 1 0 0,10a5,5 0 1 0 0,-10Z" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="5"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:pathData="M46.5,41.5L48,57H62.5L68.5,72L73,70.5 M39.5,51.6A14,14 0 1 0 59,67.5 M59.5,41.5l5,5 10,-11" />
</vector>

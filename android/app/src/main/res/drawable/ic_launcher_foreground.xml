<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.6"
    android:scaleY="0.6"
    android:translateX="25.2"
    android:translateY="26">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M46 4.7a6 6 0 0 1 4 0l31 11a6 6 0 0 1 4 5.7V46c0 21-13.5 37.5-34.7 45.6a6.4 6.4 0 0 1-4.6 0C24.5 83.5 11 67 11 46V21.4a6 6 0 0 1 4-5.7z" />
    <path
      android:fillColor="#14152A"
      android:pathData="M38 45h20v5h-3.5L59 74h-7l-1-9h-6l-1 9h-7l4.5-24H38z" />
    <path
      android:fillColor="#4662DE"
      android:pathData="M41 34a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z" />
    <path
      android:pathData="M36.5 27a13.5 13.5 0 0 0 0 14M59.5 27a13.5 13.5 0 0 1 0 14M29 24a21.5 21.5 0 0 0 0 20M67 24a21.5 21.5 0 0 1 0 20"
      android:strokeColor="#4662DE"
      android:strokeLineCap="round"
      android:strokeWidth="4" />
  </group>
</vector>

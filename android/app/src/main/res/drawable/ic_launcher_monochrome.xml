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
      android:fillType="evenOdd"
      android:pathData="M46 4.7a6 6 0 0 1 4 0l31 11a6 6 0 0 1 4 5.7V46c0 21-13.5 37.5-34.7 45.6a6.4 6.4 0 0 1-4.6 0C24.5 83.5 11 67 11 46V21.4a6 6 0 0 1 4-5.7z M38 45h20v5h-3.5L59 74h-7l-1-9h-6l-1 9h-7l4.5-24H38z M41 34a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z M61.3 26.0A15.5 15.5 0 0 1 61.3 42.0A2 2 0 0 1 57.8 40.0A11.5 11.5 0 0 0 57.8 28.0A2 2 0 0 1 61.3 26.0z M34.7 26.0A15.5 15.5 0 0 0 34.7 42.0A2 2 0 0 0 38.2 40.0A11.5 11.5 0 0 1 38.2 28.0A2 2 0 0 0 34.7 26.0z M68.8 23.1A23.5 23.5 0 0 1 68.8 44.9A2 2 0 0 1 65.3 43.1A19.5 19.5 0 0 0 65.3 24.9A2 2 0 0 1 68.8 23.1z M27.2 23.1A23.5 23.5 0 0 0 27.2 44.9A2 2 0 0 0 30.7 43.1A19.5 19.5 0 0 1 30.7 24.9A2 2 0 0 0 27.2 23.1z" />
  </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M46 4.7a6 6 0 0 1 4 0l31 11a6 6 0 0 1 4 5.7V46c0 21-13.5 37.5-34.7 45.6a6.4 6.4 0 0 1-4.6 0C24.5 83.5 11 67 11 46V21.4a6 6 0 0 1 4-5.7z M38 45h20v5h-3.5L59 74h-7l-1-9h-6l-1 9h-7l4.5-24H38z M41 34a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z" />
</vector>

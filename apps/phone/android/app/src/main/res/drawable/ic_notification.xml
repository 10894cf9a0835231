<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
    <group android:translateX="-25" android:translateY="-25">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M27,47a11,11 0,0 1,11 -11h22a15,15 0,0 1,15 15v13h8v4H53.5a8.5,8.5 0,0 0,-17 0H31a4,4 0,0 1,-4 -4zM34,43h17v10h-17zM57,43h10v21h-10zM39.5,68a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z" />
    </group>
</vector>

<!-- build.gradle copies the three files here from npm. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/noto_sans_400" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/noto_sans_500" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/noto_sans_700" app:fontStyle="normal" app:fontWeight="700" />
</font-family>

<resources>
    <string name="share_label">Hızlı görev</string>
    <string name="share_failed">Paylaştığınız içeriğin bir kısmı okunamadı. Uygulamanın içinden ekleyebilirsiniz.</string>
</resources>

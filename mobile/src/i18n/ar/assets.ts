export const assets = {
  title: 'الأصل',
  missing: 'لم يُعثر على الأصل',
  closePanel: 'إخفاء التفاصيل',
  showOnMap: 'على الخريطة',
  noStatusChange: 'لم يُسجَّل أي تغيير بعد',
  retired: 'يبقى سجله محفوظًا، ولا يقبل أوامر أو تعديلات أو بلاغات جديدة.',
  notSent: {
    title: 'لم يصل تغييرك إلى الخادم',
    message: 'لا تراه الفرق الأخرى بعد.',
    openQueue: 'فتح قائمة المزامنة',
  },
  lock: {
    forInspectors: 'لا يمكنك تشغيله حتى تُحل هذه البلاغات. راجع المشرف.',
    forOthers: 'يبقى مقفلًا على المفتشين حتى تُحل هذه البلاغات.',
  },
  verify: {
    title: 'تحقّق في الموقع',
    message:
      'سجّل {{person}} أمر «{{action}}» في {{time}}. رُفض الأمر بسبب قفل الصيانة، لكنه ربما نُفّذ فعلًا.',
    confirm: 'تأكيد الحالة',
    found: 'الحالة في الموقع',
  },
  confirm: {
    open: 'فتح {{code}}؟',
    close: 'إغلاق {{code}}؟',
    start: 'تشغيل {{code}}؟',
    stop: 'إيقاف {{code}}؟',
    recordOnly: 'هذا تسجيل لما نفّذته في الموقع، ولا يحرّك أي معدات.',
    note: 'ملاحظة (اختياري)',
  },
  openReports: 'البلاغات المفتوحة',
  noOpenReports: 'لا توجد بلاغات مفتوحة',
  moreReports: 'البقية في صفحة البلاغات.',
  details: {
    title: 'التفاصيل',
    zone: 'المنطقة',
    position: 'الموقع',
    lastChange: 'آخر تغيير',
  },
  commands: 'آخر الأوامر',
  noCommands: 'لا توجد أوامر بعد',
};

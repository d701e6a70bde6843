export const queue = {
  title: 'قائمة المزامنة',
  lastSync: 'آخر مزامنة: {{age}}',
  syncNow: 'مزامنة الآن',
  viewAsset: 'عرض الأصل',
  storageFault:
    'يتعذّر حفظ التغييرات على هذا الجهاز، وقد لا تكون الخريطة محدّثة. أفرغ بعض المساحة.',
  banner: {
    offline: 'دون اتصال',
    online: 'متصل',
    syncing: 'تجري المزامنة',
    synced: 'اكتملت المزامنة',
    firstSync: 'تجري مزامنة الشبكة: {{percent}}٪',
    queued_zero: 'لا شيء في الانتظار',
    queued_one: 'إجراء واحد في الانتظار',
    queued_two: 'إجراءان في الانتظار',
    queued_few: '{{count}} إجراءات في الانتظار',
    queued_many: '{{count}} إجراءً في الانتظار',
    queued_other: '{{count}} إجراء في الانتظار',
    errors_zero: 'لا أخطاء مزامنة',
    errors_one: 'خطأ مزامنة واحد',
    errors_two: 'خطآ مزامنة',
    errors_few: '{{count}} أخطاء مزامنة',
    errors_many: '{{count}} خطأً في المزامنة',
    errors_other: '{{count}} خطأ مزامنة',
  },
  empty: {
    title: 'لا شيء في الانتظار',
    hint: 'ما تنفّذه دون اتصال ينتظر هنا، ثم يُرسل تلقائيًا.',
  },
  others_zero: 'لا إجراءات لمستخدمين آخرين على هذا الجهاز.',
  others_one: 'على هذا الجهاز إجراء واحد لمستخدم آخر، محفوظ حتى يسجّل دخوله.',
  others_two:
    'على هذا الجهاز إجراءان لمستخدمين آخرين، محفوظان حتى يسجّلوا دخولهم.',
  others_few:
    'على هذا الجهاز {{count}} إجراءات لمستخدمين آخرين، محفوظة حتى يسجّلوا دخولهم.',
  others_many:
    'على هذا الجهاز {{count}} إجراءً لمستخدمين آخرين، محفوظة حتى يسجّلوا دخولهم.',
  others_other:
    'على هذا الجهاز {{count}} إجراء لمستخدمين آخرين، محفوظة حتى يسجّلوا دخولهم.',
  item: {
    command: {
      open: 'فتح {{code}}',
      close: 'إغلاق {{code}}',
      start: 'تشغيل {{code}}',
      stop: 'إيقاف {{code}}',
    },
    report: 'بلاغ جديد عن {{code}}',
    update: {
      text: 'تحديث بلاغ عن {{code}}',
      new: 'إعادة بلاغ عن {{code}} إلى جديد',
      assigned: 'إسناد بلاغ عن {{code}}',
      in_progress: 'بدء العمل على بلاغ عن {{code}}',
      resolved: 'حل بلاغ عن {{code}}',
      closed: 'إغلاق بلاغ عن {{code}}',
    },
    asset: {
      create: 'إضافة {{code}}',
      change: 'تعديل {{code}}',
      retire: 'شطب {{code}}',
    },
    waterLine: {
      create: 'إضافة الخط {{code}}',
      change: 'تعديل الخط {{code}}',
      retire: 'شطب الخط {{code}}',
    },
  },
  change: {
    zone: 'المنطقة: {{zone}}',
    points: 'عدد النقاط: {{points}}',
    diameter: '{{diameter}} مم',
  },
  error: {
    timeout: 'لم يردّ الخادم في الوقت المحدد.',
    server: 'حدث عطل في الخادم.',
    too_large: 'حجمه أكبر مما يقبله الخادم.',
  },
  why: {
    offline: 'في انتظار الاتصال.',
    sending: 'في طريقه إلى الخادم.',
    heldBack: 'ينتظر إجراءً سابقًا على {{code}}.',
    backingOff: '{{cause}} المحاولة {{next}} من {{attempts}} عند {{time}}.',
    failed: '{{cause}} توقف الإرسال بعد {{attempts}} محاولات.',
    refused: 'غير مسموح: {{cause}}.',
    superseded: 'تجاوزه تغيير أجراه شخص آخر.',
    supersededBy: 'تجاوزه تغيير أجراه {{person}} في {{time}}.',
  },
  rejected: {
    single: 'رُفض: {{action}}',
    several: 'رُفض {{total}} من إجراءاتك',
    checkAsset: 'قد لا تكون المعدّات كما تركتها، أو كما تظهر على الخريطة.',
    review: 'مراجعة',
  },
  discard: {
    title: 'حذف هذا الإجراء؟',
    message: 'سيُحذف «{{action}}» ونصّه من هذا الجهاز.',
  },
};

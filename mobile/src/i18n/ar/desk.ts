export const desk = {
  searchReports: 'ابحث بالرمز أو الموضوع',
  noReportsMatch: {
    title: 'لا بلاغات مطابقة',
    hint: 'غيّر البحث أو التصفية، أو انظر في تبويب آخر.',
  },
  finishedAge: 'انتهى: {{age}}',
  columns: {
    code: 'الرمز',
    title: 'الموضوع',
    zone: 'المنطقة',
    priority: 'الأولوية',
    status: 'الحالة',
    assignee: 'المكلَّف',
    filed: 'وقت التقديم',
    finished: 'وقت الانتهاء',
    filedBy: 'مقدّم البلاغ',
    description: 'الوصف',
    lat: 'خط العرض',
    lng: 'خط الطول',
    unsent: 'المزامنة',
    done: 'وقت التنفيذ',
    received: 'وقت الاستلام',
    action: 'الأمر',
    remarks: 'ملاحظات',
    reason: 'السبب',
    deviceTime: 'ساعة الجهاز إن كانت متقدمة',
  },
  csv: {
    save: 'حفظ بصيغة CSV',
    stop: 'إلغاء الحفظ ({{rows}})',
    failed: 'تعذّرت قراءة بعض الصفوف فلم يُحفظ الملف. حاول مرة أخرى.',
  },
  months: {
    previousYear: 'السنة السابقة',
    previousMonth: 'الشهر السابق',
    nextMonth: 'الشهر التالي',
    nextYear: 'السنة التالية',
  },
  summary: {
    title: 'الملخص الشهري',
    reportsFiled: {
      label: 'البلاغات المقدَّمة',
      hint: 'عن المحابس والآبار والخطوط',
    },
    reportsResolved: {
      label: 'البلاغات المحلولة',
      hint: 'أو المغلقة، أيًا كان وقت تقديمها',
    },
    medianHoursToResolve: {
      label: 'مدة الحل بالساعات (الوسيط)',
      hint: 'من وقت تقديم البلاغ',
    },
    isolations: {
      label: 'عمليات العزل',
      hint: 'انقطعت فيها المياه في هذا الشهر',
    },
    isolationHours: {
      label: 'ساعات انقطاع المياه',
      hint: 'مجموعها في هذه العمليات',
    },
    valvesTurned: {
      label: 'محابس تم تدويرها',
      hint: 'يُحسب المحبس مرة واحدة',
    },
    valvesChecked: { label: 'محابس تم فحصها', hint: 'يُحسب المحبس مرة واحدة' },
    stillOff:
      'عمليات عزل ما زالت المياه مقطوعة فيها، محسوبة حتى الآن: {{total}}',
    unavailable: 'الملخص غير متاح',
    offline: 'يأتي الملخص من الخادم، وسيظهر عند عودة الاتصال.',
    serverFault: 'لم يرسله الخادم. حاول مرة أخرى.',
  },
};

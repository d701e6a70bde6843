export const alerts = {
  title: 'التنبيهات',
  bell_zero: 'لا تنبيهات غير مقروءة',
  bell_one: 'تنبيه واحد غير مقروء',
  bell_two: 'تنبيهان غير مقروءين',
  bell_few: '{{count}} تنبيهات غير مقروءة',
  bell_many: '{{count}} تنبيهًا غير مقروء',
  bell_other: '{{count}} تنبيه غير مقروء',
  unread: 'غير مقروء',
  markAll: 'تحديد الكل كمقروء',
  view: 'عرض المهمة',
  kind: {
    assigned: 'أُسند إليك: {{label}}',
    news: 'تحديث: {{label}}',
    urgent: 'عاجل: {{label}}',
    hold: 'فُتح {{label}} أثناء العزل الذي تعمل عليه',
    heldWell: 'تم تشغيل {{label}} أثناء العزل الذي تعمل عليه',
    released: 'يجري إنهاء عزل {{label}}. ابتعد عن الخط.',
  },
  empty: {
    title: 'لا توجد تنبيهات',
    hint: 'تظهر هنا مستجدات بلاغاتك وعمليات العزل التي تعمل عليها.',
  },
};

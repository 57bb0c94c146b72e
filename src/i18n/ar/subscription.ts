/** Isolated (U+2068, U+2069), so that the store's currency symbol stays on its side of the number. */
const PRICE = '\u2068{{price}}\u2069';

export const subscription = {
  title: 'الاشتراك',
  premium: 'سكون المميّز',
  paywallTitle: 'سكون\nالمميّز',
  welcome: 'أهلًا بك في سكون المميّز',
  included: 'ضمن الاشتراك المميّز',
  benefits: {
    focus: {
      title: 'تركيز الصلاة',
      message: 'تهدئة التطبيقات المشتِّتة عند كل صلاة',
    },
    travel: {title: 'السفر', message: 'مساجد على الطريق، ومواقيت في الجو'},
    reading: {
      title: 'أوقات قراءة القرآن',
      message: 'وقت مخصّص للتلاوة طوال رمضان',
    },
    insights: {title: 'الإحصاءات', message: 'نظرة على عاداتك في الصلاة'},
  },
  alwaysFree: 'المواقيت وتسجيل الصلوات والقبلة والصيام مجانية دائمًا.',
  planPicker: 'الخطة',
  plans: {
    yearly: {
      name: 'سنوي',
      title: 'الخطة السنوية',
      billing: 'يُدفع كل سنة',
      subscribe: `الاشتراك مقابل ${PRICE} سنويًا`,
    },
    monthly: {
      name: 'شهري',
      title: 'الخطة الشهرية',
      billing: 'يُدفع كل شهر',
      subscribe: `الاشتراك مقابل ${PRICE} شهريًا`,
    },
  },
  monthlyPrice: `ما يعادل ${PRICE} شهريًا`,
  loadingPrices: 'جارٍ تحميل الأسعار',
  restore: 'استعادة',
  restorePurchases: 'استعادة المشتريات',
  terms: 'الشروط',
  privacy: 'الخصوصية',
  checkNow: 'التحقق الآن',
  seePlans: 'عرض الخطط',
  statuses: {
    free: 'مجاني',
    active: 'نشط',
    unverified: 'قيد التأكيد',
    stale: 'غير مؤكَّد',
    lapsed: 'غير نشط',
  },
  paidUntil: 'مدفوع حتى {{date}}',
  renewalDue: 'حلّ موعد التجديد في {{date}}',
  endedOn: 'انتهى في {{date}}',
  recordsKept: 'سجلاتك وإعداداتك كلها محفوظة.',
  ios: {
    renewal: 'يتجدد تلقائيًا، ويمكن إلغاؤه في أي وقت من App Store.',
    manage: 'الإدارة في App Store',
    planChange:
      'يمكن تغيير الخطة أو إلغاؤها من المتجر. عند الإلغاء يستمر الاشتراك حتى نهاية المدة المدفوعة.',
  },
  android: {
    renewal: 'يتجدد تلقائيًا، ويمكن إلغاؤه في أي وقت من Google Play.',
    manage: 'الإدارة في Google Play',
    planChange:
      'عند الإلغاء من المتجر يستمر الاشتراك حتى نهاية المدة المدفوعة، ويمكن بعدها اختيار خطة أخرى.',
  },
  notices: {
    verified: {
      title: 'تمت استعادة الاشتراك',
      message: 'الاشتراك المميّز نشط على هذا الهاتف.',
    },
    cancelled: {title: 'أُلغي الشراء', message: 'لم يُخصم أي مبلغ.'},
    pending: {
      title: 'في انتظار إتمام الدفع',
      message: 'يبدأ الاشتراك فور الموافقة على الدفع.',
    },
    unverified: {
      title: 'تم الدفع',
      message:
        'تعذّر تأكيده حتى الآن وسنواصل المحاولة. لا حاجة إلى الدفع مجددًا.',
    },
    stale: {
      title: 'الاشتراك يحتاج إلى اتصال',
      message: 'تعذّر تأكيد اشتراكك منذ أسبوع. تعود المزايا فور تأكيده.',
    },
    checkUnavailable: {
      title: 'تعذّر التحقق من اشتراكك',
      message: 'يُرجى التحقق من الاتصال والمحاولة مجددًا.',
    },
    nothingToRestore: {
      title: 'لا يوجد ما يُستعاد',
      message: 'لا يوجد اشتراك نشط في حساب المتجر هذا.',
    },
    storeUnavailable: {
      title: 'تعذّر الوصول إلى المتجر',
      message:
        'يُرجى التحقق من الاتصال، ومن تسجيل الدخول إلى المتجر والسماح بالشراء على هذا الهاتف.',
    },
    failed: {
      title: 'لم تكتمل عملية الشراء',
      message: 'يُرجى التحقق من الاتصال ومن طريقة الدفع.',
    },
    rejected: {
      title: 'لم يُعثر على اشتراك نشط',
      message: 'إن تم الدفع للتو، فيُرجى استعادة المشتريات بعد دقائق.',
    },
    restoreFailed: {
      title: 'تعذّرت استعادة المشتريات',
      message: 'يُرجى التحقق من الاتصال والمحاولة مجددًا.',
    },
  },
};

export const qibla = {
  title: 'القبلة',
  noLocation: 'يلزم تحديد موقعك لمعرفة اتجاه القبلة',
  searching: 'جارٍ تحديد الشمال',
  searchingDetail: 'يُرجى تحريك الهاتف قليلًا',
  turnRight: '{{angle}} يمينًا',
  turnLeft: '{{angle}} يسارًا',
  aligned: 'القبلة أمامك',
  heading: 'اتجاهك الآن {{angle}}',
  needle: 'إبرة الاتجاه',
  marker: 'علامة القبلة',
  bearing: 'اتجاه القبلة',
  // Spelled out, because the degree sign looks like the digit ٥.
  degrees_zero: '{{count}} درجة',
  degrees_one: 'درجة واحدة',
  degrees_two: 'درجتان',
  degrees_few: '{{count}} درجات',
  degrees_many: '{{count}} درجة',
  degrees_other: '{{count}} درجة',
  bearingValue: '{{angle}}، {{point}}',
  distance: 'المسافة إلى الكعبة',
  hint: {
    title: 'يُرجى إمساك الهاتف أفقيًا',
    message: 'ثم الاستدارة ببطء إلى أن تشير الإبرة إلى علامة الكعبة.',
  },
  calibration: {
    title: 'البوصلة بحاجة إلى معايرة',
    message: 'يُرجى تحريك الهاتف في الهواء على شكل 8، بعيدًا عن المعادن.',
  },
  unavailable: {
    title: 'البوصلة غير متاحة',
    message:
      'لا يستشعر هذا الهاتف الاتجاه. اتجاه القبلة على البوصلة اليدوية {{angle}}.',
    reference: 'من الشمال الحقيقي مع عقارب الساعة',
  },
  nearKaaba: 'على هذا القرب من الكعبة يعتمد الاتجاه على دقة موقعك.',
  atKaaba: {
    title: 'موقعك عند الكعبة',
    message:
      'المسافة أقرب من أن تفيد فيها البوصلة، والقبلة هنا عين الكعبة. وفي سائر مكة يلزم تحديد الموقع بدقة.',
    action: 'تحديث الموقع',
  },
  cardinals: {n: 'شمال', e: 'شرق', s: 'جنوب', w: 'غرب'},
  points: {
    n: 'شمال',
    ne: 'شمال شرق',
    e: 'شرق',
    se: 'جنوب شرق',
    s: 'جنوب',
    sw: 'جنوب غرب',
    w: 'غرب',
    nw: 'شمال غرب',
  },
};

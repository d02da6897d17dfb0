reminder:
  en: 'Live in {minutes} min: {title}'
  zh: '《{title}》将于 {minutes} 分钟后开播'

CNY: {en: "¥{number}", zh: "{number}元"}
USD: {en: "USD {number}", zh: "{number}美元"}
HKD: {en: "HKD {number}", zh: "{number}港元"}
EUR: {en: "EUR {number}", zh: "{number}欧元"}
JPY: {en: "JPY {number}", zh: "{number}日元"}
other: {en: "{currency} {number}", zh: "{number} {currency}"}

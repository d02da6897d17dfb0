# GLEIF's Level 1 (LEI-CDF) golden copy. RA000092 is the register that issues credit codes.
business_registration:
  columns:
    credit_code: Entity.RegistrationAuthority.RegistrationAuthorityEntityID
    name: Entity.LegalName
    registration_status: Entity.EntityStatus
    founded_on: Entity.EntityCreationDate
    province: Entity.LegalAddress.Region
    registered_address:
      - Entity.LegalAddress.City
      - Entity.LegalAddress.FirstAddressLine
      - Entity.LegalAddress.AdditionalAddressLine.1
      - Entity.LegalAddress.AdditionalAddressLine.2
      - Entity.LegalAddress.AdditionalAddressLine.3
  keep_rows:
    Entity.RegistrationAuthority.RegistrationAuthorityID: RA000092
  # LAPSED means that the LEI was not renewed, and says nothing about the company.
  skip_rows:
    Registration.RegistrationStatus: [DUPLICATE, ANNULLED]
  codes:
    province:
      {CN-AH: 安徽, CN-BJ: 北京, CN-CQ: 重庆, CN-FJ: 福建, CN-GD: 广东, CN-GS: 甘肃, CN-GX: 广西,
       CN-GZ: 贵州, CN-HA: 河南, CN-HB: 湖北, CN-HE: 河北, CN-HI: 海南, CN-HL: 黑龙江, CN-HN: 湖南,
       CN-JL: 吉林, CN-JS: 江苏, CN-JX: 江西, CN-LN: 辽宁, CN-NM: 内蒙古, CN-NX: 宁夏, CN-QH: 青海,
       CN-SC: 四川, CN-SD: 山东, CN-SH: 上海, CN-SN: 陕西, CN-SX: 山西, CN-TJ: 天津, CN-XJ: 新疆,
       CN-XZ: 西藏, CN-YN: 云南, CN-ZJ: 浙江, "*": ""}
  ignore_other_columns: true

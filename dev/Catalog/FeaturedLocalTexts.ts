import type { DemoApp } from "./DemoApp";
import type { FeaturedAppKey } from "./FeaturedAppIds";

export const FEATURED_LOCAL_TEXTS: Partial<Record<FeaturedAppKey, DemoApp["localTexts"]>> = {
  nimbus: {
    JP: {
      name: "Nimbus 天気予報・雨雲レーダー",
      description: `Nimbusは、雨の降り始めがわかる天気予報アプリです。雨雲レーダーと警報を、ひとつの画面で確認できます。

・1時間ごとの天気予報と週間予報
・2時間先までの雨雲レーダー
・台風、大雨、猛暑の警報をプッシュ通知
・花粉、紫外線、気温、湿度

ウィジェットを使えば、天気予報と雨雲レーダーをホーム画面に表示できます。広告はなく、位置情報を販売することもありません。`,
    },
    CN: {
      name: "Nimbus 天气预报 - 降雨雷达",
      description: `Nimbus 天气预报告诉你何时下雨、何时雨停。逐小时天气预报、降雨雷达和天气预警，一屏尽览。

• 分钟级降雨提醒，实时降雨雷达
• 十天天气预报，包含气温、风力和湿度
• 空气质量、花粉和紫外线指数
• 台风、暴雨和高温预警

桌面小组件随时显示天气和空气质量。没有广告，保护隐私。`,
    },
  },
  radarLoop: {
    JP: {
      name: "RadarLoop: 台風・雷レーダー",
      description: "高解像度の気象レーダーで台風と雷を追跡。\n\n台風の進路と落雷の情報を通知します。",
    },
    CN: { name: "RadarLoop: 台风雷达", description: "用高清气象雷达追踪台风和雷电。\n\n实时推送台风路径和雷电预警。" },
  },
  sundial: {
    JP: {
      name: "Sundial 美しい天気予報",
      description: "一日の天気をひとつのダイヤルで表示。\n\n日の出、日の入り、紫外線の予報に対応。",
    },
    CN: { name: "Sundial 日晷天气", description: "一个表盘看懂全天天气。\n\n提供日出日落时间和紫外线预报。" },
  },
  tidewise: {
    JP: {
      name: "Tidewise 潮見表",
      description: "満潮と干潮の時刻がわかる潮見表。\n\n釣りやサーフィンに便利な海の天気も。",
    },
    CN: { name: "Tidewise 潮汐表", description: "离线查看潮汐时间和潮汐图表。\n\n海洋天气助你钓鱼、冲浪和航海。" },
  },
  gust: {
    JP: {
      name: "Gust: 風予報マップ",
      description: "世界の風をマップで表示。\n\n風速と波の予報をスポットごとに通知します。",
    },
    CN: { name: "Gust: 风力地图", description: "实时风力地图覆盖全球。\n\n查看任意地点的风速和海浪预报。" },
  },
  drizzle: {
    JP: {
      name: "Drizzle 雨アラート",
      description: "雨が降る前にアラートでお知らせ。\n\n傘が必要な日は、朝の通知でわかります。",
    },
    CN: { name: "Drizzle 下雨提醒", description: "下雨前几分钟提醒你带伞。\n\n每天早晨推送天气摘要。" },
  },
  powderReport: {
    JP: {
      name: "Powder Report 積雪情報",
      description: "スキー場の積雪情報と降雪予報。\n\nライブカメラでゲレンデの天気を確認。",
    },
    CN: { name: "Powder Report 雪场预报", description: "滑雪场降雪预报和积雪深度。\n\n实时摄像头查看雪场天气。" },
  },
  inkwell: {
    JP: {
      name: "Inkwell ノート・メモ帳",
      description: "集中して書けるノートアプリ。\n\nメモと日記をタグで整理し、ノートを同期できます。",
    },
    CN: { name: "Inkwell 笔记", description: "专注写作的笔记应用。\n\n用标签整理笔记和日记，多设备加密同步。" },
  },
  streakline: {
    JP: {
      name: "Streakline 習慣トラッカー",
      description: "毎日の習慣を記録して、目標を達成。\n\n運動、睡眠、瞑想の習慣をグラフで確認。",
    },
    CN: { name: "Streakline 习惯打卡", description: "每天打卡，养成健康习惯。\n\n记录运动、喝水和睡眠习惯。" },
  },
  darkframe: {
    JP: {
      name: "Darkframe: RAW現像",
      description: "買い切りの本格RAW現像アプリ。\n\nフィルム風プリセットで写真を編集。",
    },
    CN: {
      name: "Darkframe: RAW 修图",
      description: "一次购买的专业照片编辑器。\n\n曲线调色、胶片滤镜和批量编辑照片。",
    },
  },
  tilefall: {
    JP: {
      name: "タイルフォール・ガーデン",
      description: "花をそろえて庭を育てるパズルゲーム。\n\n毎日新しいパズルをオフラインで楽しめます。",
    },
    CN: { name: "落砖花园", description: "轻松治愈的花园消除游戏。\n\n八百个关卡，离线也能玩的益智游戏。" },
  },
};
